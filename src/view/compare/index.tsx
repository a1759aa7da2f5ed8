import { type FC, useState } from "react";
import type { Compared } from "../../ceph/compare/comparison";
import type { CaseScreenProps } from "../../router/routes";
import { ComparisonView } from "./components/comparisonView";
import { OtherPicker } from "./components/otherPicker";

export const CompareScreen: FC<CaseScreenProps<"Compare">> = ({ traced }) => {
  const [other, setOther] = useState<Compared | null>(null);
  if (!other) return <OtherPicker traced={traced} onPick={setOther} />;
  return <ComparisonView traced={traced} other={other} onChange={() => setOther(null)} />;
};

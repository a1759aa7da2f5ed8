import { type FC, useState } from "react";
import type { Case } from "../../../ceph/case";
import { sharedReadings } from "../../../ceph/measure/wording";
import { ActionRow } from "../../../components/actionRow";
import { CheckRow } from "../../../components/checkRow";
import { SaveRow } from "../../../components/saveRow";
import { ShareRow } from "../../../components/shareRow";
import { Sheet } from "../../../components/sheet";
import { useAppDispatch } from "../../../hook";
import { saveCaseCsv, saveCaseFile } from "../../../redux/exporting";
import { sendReport } from "../../../redux/reporting";

interface ExportSheetProps {
  traced: Case;
  onClose(): void;
}

export const ExportSheet: FC<ExportSheetProps> = ({ traced, onClose }) => {
  const dispatch = useAppDispatch();
  const [moreAnalyses, setMoreAnalyses] = useState(false);
  return (
    <Sheet title="Export" onClose={onClose}>
      <SaveRow
        icon="save-outline"
        title="Save case file"
        detail="The film and its tracing, as a backup or for another device."
        onSave={(destination) => dispatch(saveCaseFile(traced, destination))}
      />
      <ShareRow
        title="Share readings"
        detail="The 28 readings as plain text."
        subject={traced.label}
        text={sharedReadings(traced)}
      />
      <ActionRow
        icon="document-text-outline"
        title="Report"
        detail="One page, to print or keep as a PDF."
        onPress={() => dispatch(sendReport(traced, { moreAnalyses }))}
      >
        <CheckRow
          title="Add more analyses on a second page"
          checked={moreAnalyses}
          onChange={setMoreAnalyses}
        />
      </ActionRow>
      <SaveRow
        icon="grid-outline"
        title="Save CSV"
        detail="Readings and coordinates, for Excel or R."
        onSave={(destination) => dispatch(saveCaseCsv(traced, destination))}
      />
    </Sheet>
  );
};

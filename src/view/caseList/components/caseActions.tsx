import type { FC } from "react";
import type { CaseSummary } from "../../../ceph/case";
import { ActionRow } from "../../../components/actionRow";
import { RenameDialog } from "../../../components/caseDetails";
import { Dialog } from "../../../components/dialog";
import { Sheet } from "../../../components/sheet";
import { useAppDispatch } from "../../../hook";
import { type Attempt, deleteCase, renameCase, traceAgain } from "../../../redux/cases";

export interface CaseRequest {
  wish: "menu" | "rename" | "delete";
  summary: CaseSummary;
}

interface CaseActionsProps {
  request: CaseRequest;
  onRequest(request: CaseRequest | null): void;
  onTrace(opening: Attempt): Promise<void>;
}

/** The menu for one case, and the dialogs that it leads to. */
export const CaseActions: FC<CaseActionsProps> = ({
  request: { wish, summary },
  onRequest,
  onTrace,
}) => {
  const dispatch = useAppDispatch();
  const close = (): void => onRequest(null);

  if (wish === "rename") {
    return (
      <RenameDialog
        details={summary}
        onSave={(details) => dispatch(renameCase(summary.id, details))}
        onClose={close}
      />
    );
  }
  if (wish === "delete") {
    return (
      <Dialog
        icon="trash-outline"
        title="Delete this case?"
        message={`“${summary.label}” and its tracing will be removed from this device. This can't be undone.`}
        actions={[
          { title: "Cancel", kind: "second", onPress: close },
          {
            title: "Delete",
            kind: "danger",
            onPress: () => dispatch(deleteCase(summary.id)).then(close),
          },
        ]}
        onClose={close}
      />
    );
  }
  return (
    <Sheet title={summary.label} onClose={close}>
      <ActionRow
        icon="create-outline"
        title="Rename"
        detail="Change its label or sex."
        onPress={() => onRequest({ wish: "rename", summary })}
      />
      <ActionRow
        icon="copy-outline"
        title="Trace again"
        detail="A blank case on the same film, with its calibration."
        onPress={() => onTrace(traceAgain(summary.id)).then(close)}
      />
      <ActionRow
        icon="trash-outline"
        title="Delete"
        danger
        onPress={() => onRequest({ wish: "delete", summary })}
      />
    </Sheet>
  );
};

import type { Case } from "../ceph/case";
import { fileStem } from "../ceph/fileName";
import { type ReportExtras, reportHtml } from "../ceph/report";
import { reported } from "./problems";
import type { Thunk } from "./store";

export const sendReport = (traced: Case, extras: ReportExtras): Thunk<Promise<unknown>> =>
  reported("The report can't be made", async (_dispatch, _getState, { device, repository }) => {
    const html = reportHtml(traced, await repository.readFilm(traced.film), extras);
    await device.sendReport(fileStem(traced.label), html);
  });

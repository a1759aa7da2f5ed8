import { saveFailureChanged } from "./noticeSlice";
import { preferencesStored } from "./preferencesSlice";
import { causeOf } from "./problems";
import { selectHasUnsavedCases } from "./selectors";
import type { AppStore, RootState, Services } from "./store";
import { caseStored, isUnsaved } from "./workSlice";

/** Counted from the first unsaved edit, and short enough to leave most of 300 ms for the write. */
const BATCH_MS = 60;
const RETRY_MS = 2000;

const hasUnsaved = (state: RootState): boolean =>
  selectHasUnsavedCases(state) || isUnsaved(state.preferences);

/** Keeps the repository in step with the store. Returns a function that saves at once. */
export function startAutosave(
  store: AppStore,
  { device, repository }: Services,
): () => Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing: Promise<void> | undefined;

  /** One case that can't be stored does not hold up the others. */
  async function writeUnsaved(): Promise<void> {
    const { work, preferences } = store.getState();
    const writes: Promise<unknown>[] = Object.values(work.held)
      .filter(isUnsaved)
      .map(({ edited, stored }) =>
        repository.saveCase(edited, stored).then(() => store.dispatch(caseStored(edited))),
      );
    if (isUnsaved(preferences)) {
      writes.push(
        repository
          .savePreferences(preferences.edited)
          .then(() => store.dispatch(preferencesStored(preferences.edited))),
      );
    }
    const failed = (await Promise.allSettled(writes)).find((write) => write.status === "rejected");
    if (failed) throw failed.reason;
  }

  /** Uses no timer between writes, because Android stops timers in the background. */
  async function drain(): Promise<void> {
    try {
      while (hasUnsaved(store.getState())) await writeUnsaved();
      store.dispatch(saveFailureChanged(null));
    } catch (error) {
      store.dispatch(saveFailureChanged(causeOf(error)));
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    writing ??= drain().finally(() => {
      writing = undefined;
      schedule();
    });
    return writing;
  }

  function schedule(): void {
    const state = store.getState();
    if (timer || writing || !hasUnsaved(state)) return;
    timer = setTimeout(flush, state.notice.saveFailure ? RETRY_MS : BATCH_MS);
  }

  store.subscribe(schedule);
  device.onBackground(flush);
  device.guardExit?.(() => selectHasUnsavedCases(store.getState()));
  return flush;
}

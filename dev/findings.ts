/** One printed line. Without `met` it is for information only. */
export interface Finding {
  label: string;
  value: string;
  met?: boolean;
}

type Goal = { atLeast: number } | { atMost: number };

/** How often something happened, against a goal in percent. */
export function rate(label: string, outcomes: readonly boolean[], goal?: Goal): Finding {
  const percent = (100 * outcomes.filter(Boolean).length) / outcomes.length;
  const value = `${percent.toFixed(2)}% of ${outcomes.length}`;
  if (!goal) return { label, value };
  return "atLeast" in goal
    ? { label, value: `${value} (goal ≥ ${goal.atLeast}%)`, met: percent >= goal.atLeast }
    : { label, value: `${value} (goal ≤ ${goal.atMost}%)`, met: percent <= goal.atMost };
}

export function printFindings(findings: readonly Finding[]): void {
  const width = Math.max(...findings.map(({ label }) => label.length));
  for (const { label, value, met } of findings) {
    const verdict = met === undefined ? "" : met ? "ok" : "FAIL";
    console.log(`${verdict.padEnd(4)} ${label.padEnd(width)}  ${value}`);
  }
}

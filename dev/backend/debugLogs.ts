/** Matches the line that firebase-functions prints for every callable request, which drowns a report. */
export function isDebugLogLine(line: string): boolean {
  return line.includes('"severity":"DEBUG"');
}

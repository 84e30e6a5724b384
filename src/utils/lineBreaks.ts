const SPACE_BEFORE_UNIT =
  /(\d) (?=(?:h|min|am|pm|mm|m|km|ha|L|mL|kg|ft|in|gal|lb|mph|°[CF])(?:$|[\s.,/²]))/g;
const NO_BREAK_SPACE = '\u00A0';

/** Keeps a unit on the line of its number. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}

/** Records an error that the app recovered from. `operation` names what failed, such as "Reading settings". */
export type LogError = (operation: string, error: unknown) => void;

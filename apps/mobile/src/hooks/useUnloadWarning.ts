/** A phone has no tab to close or reload: only the web version has work to do. */
export const useUnloadWarning: (hasEdits: boolean) => void = () => undefined;

export function RemindMe(_props: { cookId: string }): null {
  return null;
}

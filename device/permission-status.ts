/** Android can ask again after a first refusal; iOS cannot. */
export function isPermanentlyDenied(permission: {
  granted: boolean;
  canAskAgain: boolean;
}): boolean {
  return !permission.granted && !permission.canAskAgain;
}

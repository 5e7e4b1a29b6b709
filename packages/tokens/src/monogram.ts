/** Returns the first letter or digit of `name` with its combining marks, in any script. */
export function getInitial(name: string): string {
  const initial = /[\p{L}\p{N}]\p{M}*/u.exec(name)?.[0] ?? Array.from(name.trim())[0] ?? '';
  return initial.toLocaleUpperCase();
}

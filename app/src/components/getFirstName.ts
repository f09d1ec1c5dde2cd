/** Returns the first word of `name`, for a greeting. */
export function getFirstName(name: string): string {
  const [firstName = ''] = name.split(' ');
  return firstName;
}

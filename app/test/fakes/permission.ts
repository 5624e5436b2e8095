/** `answer` is what the user says when the system asks. */
export function fakePermission(current = 'askable') {
  const permission = {
    current,
    answer: 'granted',
    status: async () => permission.current,
    request: jest.fn(async () => {
      if (permission.current === 'askable') permission.current = permission.answer;
      return permission.current;
    }),
  };
  return permission;
}

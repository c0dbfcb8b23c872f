/** `createPermissions(status)` returns the service with the camera in that status. Prompts are accepted. */
export function describePermissionsContract(name, createPermissions) {
  describe(`Permissions contract: ${name}`, () => {
    test.each(['granted', 'undetermined', 'blocked', 'unavailable'])('a check reports %s', async status => {
      expect(await createPermissions(status).checkPermission('camera')).toBe(status);
    });

    test.each([
      ['undetermined', 'granted'],
      ['denied', 'denied'],
      ['blocked', 'blocked'],
      ['unavailable', 'unavailable'],
    ])('a request when %s resolves to %s', async (status, expected) => {
      expect(await createPermissions(status).requestPermission('camera')).toBe(expected);
    });
  });
}

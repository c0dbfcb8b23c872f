/** `createSubject` returns `{ network, setOnline }`. */
export function describeNetworkContract(name, createSubject) {
  describe(`Network contract: ${name}`, () => {
    let network;
    let setOnline;
    beforeEach(() => {
      ({ network, setOnline } = createSubject());
    });

    test.each([true, false])('isOnline resolves to %s', async isOnline => {
      setOnline(isOnline);
      expect(await network.isOnline()).toBe(isOnline);
    });

    test('calls a listener once for each change from offline to online', () => {
      const listener = jest.fn();
      network.subscribeToReconnect(listener);
      for (const isOnline of [true, false, true, true, false, true]) setOnline(isOnline);
      expect(listener).toHaveBeenCalledTimes(2);
    });

    test('does not call an unsubscribed listener', () => {
      const listener = jest.fn();
      const unsubscribe = network.subscribeToReconnect(listener);
      setOnline(false);
      unsubscribe();
      setOnline(true);
      expect(listener).not.toHaveBeenCalled();
    });
  });
}

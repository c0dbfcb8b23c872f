import { diagnosticsSchema } from '../../src/utils/api/supportSchemas.js';

export function describeDeviceInfoContract(name, deviceInfo) {
  describe(`DeviceInfo contract: ${name}`, () => {
    test('returns the declared diagnostics and no others', () => {
      expect(diagnosticsSchema.strict().safeParse(deviceInfo.getDiagnostics()).error).toBeUndefined();
    });
  });
}

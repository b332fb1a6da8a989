jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-network', () => jest.requireActual('./network-module'));

// On Android, importing the date picker requires its native dialog modules.
for (const moduleName of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${moduleName}`, () => ({
    open: async () => ({ action: 'dismissedAction' }),
    dismiss: async () => true,
  }));
}

/** Reports `permission`, and passes the codes given to `emitCode` to the mounted preview. */
export function createFakeScanner() {
  let previewProps;
  const scanner = {
    permission: 'granted',
    getPermission: async () => scanner.permission,
    requestPermission: async () => scanner.permission,
    CameraPreview: jest.fn((props) => {
      previewProps = props;
      return null;
    }),
    emitCode: (code) => previewProps.onCodeScanned(code),
    emitError: () => previewProps.onError(),
  };
  return scanner;
}

const API_PORT = 3000 + Number(process.env.DEV_PORT_OFFSET ?? 0);

// Release builds embed the bundle, so a test needs neither Metro nor the development launcher.
const exportBuildSettings = `export EAS_BUILD_PROFILE=detox API_URL=http://localhost:${API_PORT}`;

/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: { args: { $0: 'jest', config: 'e2e/jest.config.js' } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: 'ios/build/Build/Products/Release-iphonesimulator/DailyRoutine.app',
      build: [
        exportBuildSettings,
        'npx expo prebuild --clean --platform ios',
        'xcodebuild -workspace ios/DailyRoutine.xcworkspace -scheme DailyRoutine -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ].join(' && '),
    },
    android: {
      type: 'android.apk',
      binaryPath: 'android/app/build/outputs/apk/release/app-release.apk',
      build: [
        exportBuildSettings,
        'npx expo prebuild --clean --platform android',
        'cd android',
        './gradlew :app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release',
      ].join(' && '),
      reversePorts: [API_PORT],
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: 'iPhone 17' } },
    emulator: { type: 'android.emulator', device: { avdName: 'Pixel_9' } },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};

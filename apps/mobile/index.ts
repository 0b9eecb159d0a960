import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { createNativePlatform } from './src/platform/native/create-native-platform';
import { createRootComponent } from './src/platform/native/startup/create-root-component';

registerRootComponent(createRootComponent(async () => createApp(await createNativePlatform())));

import { registerRootComponent } from 'expo';
import { createApp } from './src/app-shell/create-app';
import { createNativeServices } from './src/services/adapters/native-services';

// Module scope, because a headless start for the location task evaluates this file and mounts nothing.
registerRootComponent(createApp(createNativeServices(process.env.EXPO_PUBLIC_API_URL)));

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { createApp } from './src/create-app';
import { backendConnection } from './src/platform/backend-connection';
import { installOfflineShell } from './src/platform/offline-shell';
import { deviceStorage, secureStorage } from './src/platform/storage';
import { createHttpServices } from './src/services/http/http-services';

const services = createHttpServices(backendConnection, secureStorage);

installOfflineShell();
registerRootComponent(createApp(ctx, { ...services, storage: deviceStorage }));

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { createApp } from './src/create-app';
import { backendConnection } from './src/platform/backend-connection';
import { deviceStorage, secureStorage } from './src/platform/storage';
import { createHttpServices } from './src/services/http/http-services';

const services = createHttpServices(backendConnection, secureStorage);

registerRootComponent(createApp(ctx, { ...services, storage: deviceStorage }));

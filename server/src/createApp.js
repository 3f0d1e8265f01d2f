import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';

export async function createApp({ settings }) {
  return NestFactory.create(AppModule.register({ settings }), { logger: ['warn', 'error'] });
}

import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { json } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.js';
import { setUpPages } from './pages/setUpPages.js';

const apiDescription = new DocumentBuilder()
  .setTitle('Gentle Slope')
  .setDescription('Course packs and optional backup. Every refusal is `{ code, message }`.')
  .setVersion('1')
  .addBearerAuth()
  .build();

/** `storage` is a global Nest module that provides the stores named in storage/stores.js. */
export async function createApp({ settings, storage, identityProvider }) {
  const root = AppModule.register({ settings, storage, identityProvider });
  const app = await NestFactory.create(root, {
    abortOnError: false,
    // Parsers run before guards, and a snapshot must not be read until its sender is known.
    bodyParser: false,
    logger: ['warn', 'error'],
    return503OnClosing: true,
  });
  app.set('trust proxy', settings.trustedProxies);
  app.disable('etag');
  app.use(helmet());
  app.use('/auth', json({ limit: '16kb' }));
  setUpPages(app);
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, apiDescription), {
    jsonDocumentUrl: 'openapi.json',
  });
  return app;
}

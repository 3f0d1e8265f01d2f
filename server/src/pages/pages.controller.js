import { readFile } from 'node:fs/promises';
import { Controller, Dependencies, Get, Header, Render } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { colors } from '../../../src/theme/colors.js';
import { IDENTITY_PROVIDER, SETTINGS } from '../common/tokens.js';

// The app shows this same text, so the two cannot drift apart.
const stringsFile = new URL('../../../src/i18n/locales/en.json', import.meta.url);
const { privacy: policy } = JSON.parse(await readFile(stringsFile, 'utf8'));

@Controller()
@ApiExcludeController()
@Dependencies(SETTINGS, IDENTITY_PROVIDER)
export class PagesController {
  constructor(settings, identityProvider) {
    this.contactEmail = settings.contactEmail;
    this.signIn = { url: identityProvider.authorizationUrl, clientId: settings.clientIds.web };
  }

  @Get('privacy')
  @Render('privacy')
  privacy() {
    return { ...policy, contactEmail: this.contactEmail };
  }

  @Get('delete-account')
  @Render('deleteAccount')
  deleteAccount() {
    return { title: 'Delete your backup', signIn: this.signIn, contactEmail: this.contactEmail };
  }

  @Get('theme.css')
  @Header('Content-Type', 'text/css')
  theme() {
    const variables = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
    return `:root { ${variables.join(' ')} }`;
  }
}

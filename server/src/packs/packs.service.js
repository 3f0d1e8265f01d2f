import { Dependencies, HttpStatus, Injectable } from '@nestjs/common';
import { Refusal } from '../common/refusal.js';
import { SETTINGS } from '../common/tokens.js';
import { readPackIndex } from './packIndex.js';

export const noPack = () => new Refusal(HttpStatus.NOT_FOUND, 'noPack', 'There is no such pack.');

@Injectable()
@Dependencies(SETTINGS)
export class PacksService {
  constructor(settings) {
    this.directory = settings.packsDirectory;
  }

  /** Reads the index every time, so a publish reaches all instances without a restart. */
  async latest(language) {
    const index = await readPackIndex(this.directory);
    if (!Object.hasOwn(index, language)) throw noPack();
    return index[language];
  }
}

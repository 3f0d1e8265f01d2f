import { Bind, Controller, Dependencies, Get, Next, Param, Req, Res } from '@nestjs/common';
import { noPack, PacksService } from './packs.service.js';

const PACK_FILE = /^\w[\w.-]*\.zip$/;

@Controller('packs')
@Dependencies(PacksService)
export class PacksController {
  constructor(packs) {
    this.packs = packs;
  }

  @Get(':language/latest')
  @Bind(Param('language'), Req())
  async latest(language, request) {
    const { version, sizeBytes, sha256, file } = await this.packs.latest(language);
    const url = `${request.protocol}://${request.host}/packs/files/${file}`;
    return { version, sizeBytes, sha256, url };
  }

  @Get('files/:file')
  @Bind(Param('file'), Res(), Next())
  download(file, response, next) {
    if (!PACK_FILE.test(file)) throw noPack();
    // A file's name holds its version, so its bytes never change.
    const headers = { 'Cache-Control': 'public, max-age=31536000, immutable' };
    response.sendFile(file, { root: this.packs.directory, headers }, (error) => {
      if (error && !response.headersSent) next(error.code === 'ENOENT' ? noPack() : error);
    });
  }
}

import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Header,
  HttpException,
  HttpStatus,
  Next,
  Param,
  Req,
  Res,
} from '@nestjs/common';
import {
  ApiNotFoundResponse,
  ApiOkResponse,
  ApiOperation,
  ApiPartialContentResponse,
  ApiProduces,
} from '@nestjs/swagger';
import { z } from 'zod';
import { PACK_FILE_NAME } from './packIndex.js';
import { noPack, PacksService } from './packs.service.js';

const name = { schema: z.string() };
const latestPack = z.object({
  version: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
  url: z.url(),
});

function refusalFor(sendError) {
  if (sendError.status === HttpStatus.NOT_FOUND) return noPack();
  const isCallersFault = sendError.status < HttpStatus.INTERNAL_SERVER_ERROR;
  return isCallersFault ? new HttpException(sendError.message, sendError.status) : sendError;
}

@Controller('packs')
@ApiNotFoundResponse({ description: '`noPack`' })
@Dependencies(PacksService)
export class PacksController {
  constructor(packs) {
    this.packs = packs;
  }

  @Get(':language/latest')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: "Describe a language's newest course pack" })
  @ApiOkResponse({ standardSchema: latestPack })
  @Bind(Param('language', name), Req())
  async latest(language, request) {
    const { version, sizeBytes, sha256, file } = await this.packs.latest(language);
    const url = `${request.protocol}://${request.host}/packs/files/${file}`;
    return { version, sizeBytes, sha256, url };
  }

  @Get('files/:file')
  // A file's name holds its version, so its bytes never change.
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  @ApiOperation({ summary: 'Download a pack' })
  @ApiProduces('application/zip')
  @ApiOkResponse({ description: 'The whole file.' })
  @ApiPartialContentResponse({ description: 'The part that the Range header asked for.' })
  @Bind(Param('file', name), Res(), Next())
  download(file, response, next) {
    if (!PACK_FILE_NAME.test(file)) throw noPack();
    response.sendFile(file, { root: this.packs.directory }, (error) => {
      const callerLeft = error?.code === 'ECONNABORTED';
      if (error && !callerLeft && !response.headersSent) next(refusalFor(error));
    });
  }
}

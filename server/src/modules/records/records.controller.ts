import type { Request } from 'express';
import { Authorized, Delete, Get, JsonController, Put, Req } from 'routing-controllers';

import type { RecordPage, WireRecord } from '@companion/core/model/records';

import { parseInput, ValidParams, ValidQuery } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { RECORD_DTOS, RecordKeyDto, RecordPageDto, type RecordBody } from './records.dto';
import type { RecordsService } from './records.service';

@Authorized()
@JsonController('/records')
export class RecordsController {
  constructor(private readonly records: RecordsService) {}

  @Get()
  changes(
    @CurrentMember() member: Member,
    @ValidQuery(RecordPageDto) query: RecordPageDto,
  ): Promise<RecordPage> {
    return this.records.changesSince(member.id, query.cursor);
  }

  @Put('/:type/:id')
  put(
    @CurrentMember() member: Member,
    @ValidParams(RecordKeyDto) key: RecordKeyDto,
    @Req() request: Request,
  ): Promise<WireRecord> {
    return this.records.put(
      member,
      key,
      parseInput<RecordBody>(RECORD_DTOS[key.type], request.body),
    );
  }

  @Delete('/:type/:id')
  remove(
    @CurrentMember() member: Member,
    @ValidParams(RecordKeyDto) key: RecordKeyDto,
  ): Promise<WireRecord> {
    return this.records.remove(member.id, key);
  }
}

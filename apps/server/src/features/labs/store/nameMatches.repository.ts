import { createHash } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { foldText } from '@steadwell/domain/text';
import { In, Repository } from 'typeorm';

import { type Draft, keptRows, type Row, withCatalogueFacts } from '../draft/draft';
import { NameMatchEntity } from './nameMatch.entity';

function keyOf({ asRead, facts }: Row): string {
  const { printedName, unit } = asRead ?? facts;
  return createHash('sha256')
    .update(`${foldText(printedName)}\n${foldText(unit)}`)
    .digest('hex');
}

function withProposal(row: Row, code: string | null): Row {
  const facts = withCatalogueFacts({ ...row.facts, code });
  const reason = `A reviewer last matched “${facts.printedName}” to ${code === null ? 'no catalogue test' : facts.name}, so that is proposed here.`;
  return { ...row, facts, needsCheck: true, checkReasons: [...row.checkReasons, reason] };
}

@Injectable()
export class NameMatchesRepository {
  constructor(@InjectRepository(NameMatchEntity) private readonly matches: Repository<NameMatchEntity>) {}

  /** Keeps the corrected matches of an approved draft, and drops the proposals that its reviewer turned down. */
  async learnFrom(approved: Draft): Promise<void> {
    const read = keptRows(approved).filter((row) => row.asRead);
    const corrected = read.filter((row) => row.facts.code !== row.asRead?.code);
    const codes = new Map(corrected.map((row) => [keyOf(row), row.facts.code]));
    const asRead = read.map(keyOf).filter((key) => !codes.has(key));
    if (asRead.length > 0) await this.matches.delete({ key: In(asRead) });
    if (codes.size > 0)
      await this.matches.upsert(
        [...codes].map(([key, code]) => ({ key, code })),
        ['key'],
      );
  }

  /** A proposal must be confirmed, since two laboratories may mean different tests by one name. */
  async proposeIn(draft: Draft): Promise<Draft> {
    const known = await this.matches.findBy({ key: In(draft.rows.map(keyOf)) });
    const codes = new Map(known.map(({ key, code }) => [key, code]));
    const rows = draft.rows.map((row) => {
      const code = codes.get(keyOf(row));
      return code === undefined || code === row.facts.code ? row : withProposal(row, code);
    });
    return { ...draft, rows };
  }
}

import { Injectable, NotFoundException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DataSource, Repository } from 'typeorm';

import { InstallationEntity } from '../database/installation.entity';
import { OperatorError } from '../failures';
import { Settings } from '../settings/settings';
import { KeyWrapper, type AccountCipher } from './accountCipher';
import { AccountKeyEntity } from './accountKey.entity';
import { keyCheckOf, WRONG_KEY } from './keys';

@Injectable()
export class AccountKeys {
  private readonly wrapper: KeyWrapper;
  /** An account's keys never change, and take a few hundred bytes. */
  private readonly ciphers = new Map<string, AccountCipher>();

  constructor(
    @InjectRepository(AccountKeyEntity) private readonly keys: Repository<AccountKeyEntity>,
    @InjectRepository(InstallationEntity) private readonly installation: Repository<InstallationEntity>,
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
  ) {
    this.wrapper = new KeyWrapper(settings.secretKey);
  }

  /** Call in the transaction that makes the account. */
  async create(userId: string): Promise<void> {
    await this.lockSecretKey('pessimistic_read');
    await this.keys.insert({ userId, wrapped: this.wrapper.wrapNew(userId) });
  }

  async cipherOf(userId: string): Promise<AccountCipher> {
    const cipher = this.ciphers.get(userId) ?? (await this.load(userId));
    this.ciphers.set(userId, cipher);
    return cipher;
  }

  dropFromMemory(userId: string): void {
    this.ciphers.delete(userId);
  }

  /** One transaction, so that a kill leaves every key under the old SECRET_KEY or every one under the new. */
  rewrapAll(newSecretKey: Buffer): Promise<void> {
    const successor = new KeyWrapper(newSecretKey);
    return this.dataSource.transaction(async () => {
      const { keyCheck } = await this.lockSecretKey('pessimistic_write');
      for (const { userId, wrapped } of await this.keys.find()) {
        await this.keys.update({ userId }, { wrapped: this.wrapper.rewrap(userId, wrapped, successor) });
      }
      await this.installation.update({ keyCheck }, { keyCheck: keyCheckOf(newSecretKey), needsScrub: true });
    });
  }

  private async load(userId: string): Promise<AccountCipher> {
    const key = await this.keys.findOneBy({ userId });
    if (!key) throw new NotFoundException('This has just been deleted.');
    return this.wrapper.unwrap(userId, key.wrapped);
  }

  /** A server that was left running through a rotation would wrap a new key in a way that nobody can undo. */
  private async lockSecretKey(mode: 'pessimistic_read' | 'pessimistic_write'): Promise<InstallationEntity> {
    const where = { keyCheck: keyCheckOf(this.settings.secretKey) };
    const installation = await this.installation.findOne({ where, lock: { mode } });
    if (!installation) throw new OperatorError(WRONG_KEY);
    return installation;
  }
}

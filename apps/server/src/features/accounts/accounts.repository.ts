import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, Not, Repository } from 'typeorm';

import { UserEntity } from './user.entity';

@Injectable()
export class AccountsRepository {
  constructor(@InjectRepository(UserEntity) private readonly users: Repository<UserEntity>) {}

  find(where: { id: string } | { email: string }): Promise<UserEntity | null> {
    return this.users.findOneBy(where);
  }

  async emailOf(id: string): Promise<string> {
    return (await this.users.findOneByOrFail({ id })).email;
  }

  list(): Promise<UserEntity[]> {
    return this.users.find({ order: { email: 'ASC' } });
  }

  count(): Promise<number> {
    return this.users.count();
  }

  async disabledAddresses(): Promise<string[]> {
    return (await this.users.findBy({ disabledAt: Not(IsNull()) })).map(({ email }) => email);
  }

  /** False when the address has just got an account from another request. */
  async insert(user: Pick<UserEntity, 'id' | 'email' | 'createdAt'>): Promise<boolean> {
    const insert = this.users.createQueryBuilder().insert().values(user).orIgnore().returning('id');
    const { raw }: { raw: unknown[] } = await insert.execute();
    return raw.length > 0;
  }

  /** Holds up the account's other writers until the transaction ends. `pessimistic_write` holds up every new row too. */
  lock(id: string, mode: 'for_no_key_update' | 'pessimistic_write'): Promise<UserEntity | null> {
    return this.users.findOne({ where: { id }, lock: { mode } });
  }

  async setDisabledAt(id: string, disabledAt: Date | null): Promise<void> {
    await this.users.update({ id }, { disabledAt });
  }

  async delete(id: string): Promise<void> {
    await this.users.delete({ id });
  }
}

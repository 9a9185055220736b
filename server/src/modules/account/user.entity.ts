import { Column, Entity, PrimaryColumn } from 'typeorm';

import type { Goal, Pattern, Role } from '@companion/core/model/account';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid') id!: string;
  /** The way of signing in, then who they are to it, such as `email:sam@example.org`. */
  @Column('text', { name: 'auth_subject' }) authSubject!: string;
  @Column('text') role!: Role;
  @Column('text') alias!: string;
  @Column('text', { array: true }) patterns!: Pattern[];
  @Column('text', { array: true }) goals!: Goal[];
  @Column('text', { name: 'reminder_time', nullable: true }) reminderTime!: string | null;
  @Column('text') timezone!: string;
  @Column('boolean') onboarded!: boolean;
  @Column('timestamptz', { name: 'created_at' }) createdAt!: Date;
  @Column('timestamptz', { name: 'suspended_until', nullable: true }) suspendedUntil!: Date | null;
  @Column('timestamptz', { name: 'crisis_until', nullable: true }) crisisUntil!: Date | null;
}

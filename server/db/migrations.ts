import { randomUUID } from 'node:crypto';
import type { Migration } from 'kysely';

/** Applied in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-families-and-entries': {
    async up(db) {
      await db.schema
        .createTable('facts')
        .addColumn('name', 'text', (column) => column.primaryKey())
        .addColumn('value', 'text', (column) => column.notNull())
        .execute();
      await db.insertInto('facts').values({ name: 'epoch', value: randomUUID() }).execute();

      await db.schema
        .createTable('users')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('created_at', 'text', (column) => column.notNull())
        .addColumn('member_until', 'text')
        .execute();

      await db.schema
        .createTable('families')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('owner_id', 'text', (column) =>
          column.notNull().unique().references('users.id').onDelete('cascade'),
        )
        .addColumn('invite_code', 'text', (column) => column.notNull().unique())
        .addColumn('created_at', 'text', (column) => column.notNull())
        .addColumn('counter', 'integer', (column) => column.notNull())
        .addColumn('profile_counter', 'integer', (column) => column.notNull())
        .execute();

      await db.schema
        .createTable('members')
        .addColumn('user_id', 'text', (column) =>
          column.primaryKey().references('users.id').onDelete('cascade'),
        )
        .addColumn('family_id', 'text', (column) =>
          column.notNull().references('families.id').onDelete('cascade'),
        )
        .addColumn('joined_at', 'text', (column) => column.notNull())
        .execute();
      await db.schema.createIndex('members_by_family').on('members').column('family_id').execute();

      await db.schema
        .createTable('entries')
        .addColumn('entity', 'text', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('family_id', 'text', (column) =>
          column.notNull().references('families.id').onDelete('cascade'),
        )
        .addColumn('counter', 'integer', (column) => column.notNull())
        .addColumn('updated_at', 'text', (column) => column.notNull())
        .addColumn('payload', 'text')
        .addColumn('author_id', 'text')
        .addColumn('private_to', 'text')
        .addPrimaryKeyConstraint('entries_key', ['id', 'entity'])
        .execute();
      await db.schema
        .createIndex('entries_by_counter')
        .on('entries')
        .columns(['family_id', 'counter'])
        .execute();
    },
  },
};

import { sql, type Migration } from 'kysely';

/** Applied in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-families-and-entries': {
    async up(db) {
      await db.schema
        .createTable('facts')
        .addColumn('name', 'text', (column) => column.primaryKey())
        .addColumn('value', 'text', (column) => column.notNull())
        .execute();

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
        .addColumn('epoch', 'text', (column) => column.notNull())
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

  '002-photos': {
    async up(db) {
      await db.schema
        .createTable('photos')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('family_id', 'text', (column) =>
          column.notNull().references('families.id').onDelete('cascade'),
        )
        .addColumn('content_type', 'text', (column) => column.notNull())
        .addColumn('deleted_at', 'text')
        .execute();
      await db.schema.createIndex('photos_by_family').on('photos').column('family_id').execute();
      await db.schema.createIndex('photos_by_deletion').on('photos').column('deleted_at').execute();

      await db.schema
        .createTable('departed_families')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .execute();
    },
  },

  '003-sign-ins-and-tallies': {
    async up(db) {
      await db.schema
        .createTable('codes')
        .addColumn('email_hash', 'text', (column) => column.primaryKey())
        .addColumn('code_hash', 'text', (column) => column.notNull())
        .addColumn('tries', 'integer', (column) => column.notNull())
        .addColumn('expires_at', 'text', (column) => column.notNull())
        .execute();

      await db.schema
        .createTable('sign_ins')
        .addColumn('secret_hash', 'text', (column) => column.primaryKey())
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('signing_key', 'text', (column) => column.notNull())
        .addColumn('generation', 'integer', (column) => column.notNull())
        .addColumn('expires_at', 'text', (column) => column.notNull())
        .execute();
      await db.schema.createIndex('sign_ins_by_user').on('sign_ins').column('user_id').execute();

      await db.schema
        .createTable('deleted_sign_ins')
        .addColumn('secret_hash', 'text', (column) => column.primaryKey())
        .addColumn('expires_at', 'text', (column) => column.notNull())
        .execute();

      await db.schema
        .createTable('tallies')
        .addColumn('key', 'text', (column) => column.primaryKey())
        .addColumn('count', 'integer', (column) => column.notNull())
        .addColumn('expires_at', 'text', (column) => column.notNull())
        .execute();
    },
  },

  '004-departures': {
    async up(db) {
      await db.schema
        .createTable('departures')
        .addColumn('key_hash', 'text', (column) => column.notNull())
        .addColumn('departed_at', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('departures_key', ['key_hash', 'departed_at'])
        .execute();
    },
  },

  '005-removed-babies': {
    async up(db) {
      await db.schema
        .createTable('removed_babies')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('family_id', 'text', (column) =>
          column.notNull().references('families.id').onDelete('cascade'),
        )
        .addColumn('removal', 'text', (column) => column.notNull())
        .addColumn('waiting_since', 'text', (column) => column.notNull())
        .execute();
      await sql`insert into removed_babies
        select id, family_id, 'tombstone', ${new Date().toISOString()} from entries
        where entity = 'baby' and payload is null`.execute(db);
    },
  },

  '006-kept-for-undo': {
    async up(db) {
      await db.schema.alterTable('entries').addColumn('kept_for_undo', 'text').execute();
    },
  },
};

export class CreateBackupTables1799280000000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE accounts (
        id uuid PRIMARY KEY,
        provider text NOT NULL,
        subject text NOT NULL,
        CONSTRAINT accounts_identity UNIQUE (provider, subject)
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        account_id uuid CONSTRAINT sessions_account REFERENCES accounts ON DELETE SET NULL
      );
      CREATE INDEX sessions_by_account ON sessions (account_id);

      CREATE TABLE snapshots (
        account_id uuid PRIMARY KEY
          CONSTRAINT snapshots_account REFERENCES accounts ON DELETE CASCADE,
        revision integer NOT NULL,
        upload_id uuid NOT NULL,
        schema_version integer NOT NULL,
        gzip bytea NOT NULL,
        updated_at timestamptz NOT NULL
      );
      -- The bytes are compressed already, so PostgreSQL need not try.
      ALTER TABLE snapshots ALTER gzip SET STORAGE EXTERNAL;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE snapshots, sessions, accounts');
  }
}

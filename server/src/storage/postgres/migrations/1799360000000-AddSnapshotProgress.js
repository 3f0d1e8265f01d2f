export class AddSnapshotProgress1799360000000 {
  async up(queryRunner) {
    await queryRunner.query('ALTER TABLE snapshots ADD progress integer NOT NULL DEFAULT 0');
  }

  async down(queryRunner) {
    await queryRunner.query('ALTER TABLE snapshots DROP progress');
  }
}

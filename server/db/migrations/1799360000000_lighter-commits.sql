-- Up Migration

-- Ids do not compress, and trying costs a twentieth of a large commit.
ALTER TABLE commits ALTER changed SET STORAGE EXTERNAL;

COMMENT ON TABLE verdicts IS
  'The answers to Outbox items. An applied step may have only its row in task_entries, under the same id.';

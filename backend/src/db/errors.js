const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

// PostgreSQL's connection (08), resource (53) and shutdown (57) classes, deadlocks, network errors and a busy file.
const OUTAGE_CODE = /^(08|53|57|40P01|ECONN|EPIPE|ETIMEDOUT|SQLITE_BUSY)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)/;

export const isUniqueViolation = (error) => UNIQUE_VIOLATIONS.includes(error.code);

/** Whether the database was out of reach, so that the same call may work in a moment. */
export const isOutage = (error) =>
  OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);

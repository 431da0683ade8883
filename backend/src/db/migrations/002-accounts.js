const required = (column) => column.notNull();
const owner = (column) => column.notNull().references('users.id');

export async function up({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('passwordHash', 'text')
    // Set only for a password that the operator made.
    .addColumn('passwordExpiresAt', 'bigint')
    .addColumn('role', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('language', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', owner)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema.createIndex('sessionsByExpiry').on('sessions').column('expiresAt').execute();

  await schema
    .createTable('passwordAttempts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('emailHash', 'text', required)
    .addColumn('networkHash', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await schema
    .createIndex('attemptsByEmail')
    .on('passwordAttempts')
    .columns(['emailHash', 'networkHash'])
    .execute();
  await schema
    .createIndex('attemptsByNetwork')
    .on('passwordAttempts')
    .column('networkHash')
    .execute();

  await schema
    .createTable('favourites')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', owner)
    .addColumn('label', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('favouritesByUser').on('favourites').column('userId').execute();
}

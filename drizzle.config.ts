import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/services/database/schema.ts',
  out: './src/services/database/migrations',
});

/** The server's `S3_*` settings for the store that scripts/with-s3.mjs starts. Undefined without one. */
export const s3Settings = process.env.TEST_S3_ENDPOINT
  ? Object.fromEntries(
      Object.entries(process.env).flatMap(([name, value]) =>
        name.startsWith('TEST_S3_') ? [[name.slice('TEST_'.length), value]] : [],
      ),
    )
  : undefined;

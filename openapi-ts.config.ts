import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/lib/api/generated",
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    { name: "@hey-api/sdk", operations: { strategy: "single", containerName: "KumquatApi" } },
    // The schemas validate records that are read back from device storage.
    { name: "valibot", requests: false, responses: false },
  ],
});

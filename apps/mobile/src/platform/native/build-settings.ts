import Constants from 'expo-constants';
import * as v from 'valibot';

/** The `extra` object of app.config.ts. */
const extraSchema = v.object({
  apiUrl: v.pipe(v.string(), v.url()),
  eas: v.optional(v.object({ projectId: v.optional(v.string()) })),
});

export function getBuildSettings(): { apiUrl: string; easProjectId: string | undefined } {
  const { apiUrl, eas } = v.parse(extraSchema, Constants.expoConfig?.extra);
  return { apiUrl, easProjectId: eas?.projectId };
}

import { createTextSchema } from '../forms/textSchema';

const MAX_TEAM_NAME_LENGTH = 60;

export const teamNameSchema = createTextSchema(MAX_TEAM_NAME_LENGTH).min(
  1,
  'Enter a name for the team.',
);

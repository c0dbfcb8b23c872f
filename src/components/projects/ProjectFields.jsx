import { PROJECT_SIZE_FIELDS } from '../../constants/projects.js';
import { DeclaredFields } from '../fields/DeclaredFields.jsx';
import { TextField } from '../fields/TextField.jsx';

/** The name and size fields of `form`, which comes from useProjectForm. */
export function ProjectFields({ form, hasSizeFields = true }) {
  return (
    <>
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={name => form.updateValues({ name })}
        autoCapitalize="words"
      />
      {hasSizeFields && (
        <DeclaredFields
          fields={PROJECT_SIZE_FIELDS}
          values={form.values}
          errors={form.errors}
          measure={form.measure}
          onChange={(name, value) => form.updateValues({ [name]: value })}
        />
      )}
    </>
  );
}

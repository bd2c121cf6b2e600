import { mdiPlus } from '@mdi/js';
import { MAX_NEW_BOARD_COUNT } from '../http/simulator-contract';
import { useAddBoards } from './board-queries';
import { Icon } from './controls';
import { MODEL_LABELS, PROFILE_LABELS, TRANSPORT_LABELS } from './labels';

function SelectField({
  label,
  name,
  options,
}: {
  label: string;
  name: string;
  options: Record<string, string>;
}) {
  return (
    <label>
      {label}
      <select name={name}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function AddBoardsForm() {
  const { mutate: addBoards, isPending, isError } = useAddBoards();
  return (
    <section className="panel">
      <h2>Add boards</h2>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          addBoards(new FormData(event.currentTarget));
        }}
      >
        <SelectField label="Model" name="model" options={MODEL_LABELS} />
        <SelectField label="Firmware" name="profile" options={PROFILE_LABELS} />
        <SelectField label="Setup over" name="transport" options={TRANSPORT_LABELS} />
        <label>
          How many
          <input
            name="count"
            type="number"
            min={1}
            max={MAX_NEW_BOARD_COUNT}
            defaultValue={1}
            required
          />
        </label>
        <button className="button filled" disabled={isPending}>
          <Icon path={mdiPlus} />
          Add boards
        </button>
      </form>
      {isError && <p role="alert">The boards were not added. Try again.</p>}
    </section>
  );
}

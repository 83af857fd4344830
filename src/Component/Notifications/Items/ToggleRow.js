import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { storeToggles, updateToggles } from '../../../API/NotificationAPI';
import SwitchRow from '../../../Control/SwitchRow';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';

/** A switch that moves at once, and moves back if the server doesn't save it. */
const ToggleRow = ({ name, savedValue, ...switchProps }) => {
  const dispatch = useDispatch();
  const writeToggles = useServerWrite(updateToggles);
  const [pendingValue, setPendingValue] = useState(null);

  const [saveValue] = useSingleFlight(async value => {
    setPendingValue(value);
    const toggles = await writeToggles({ [name]: value });
    if (toggles) {
      dispatch(storeToggles(toggles));
    }
    setPendingValue(null);
  });

  return (
    <SwitchRow
      {...switchProps}
      value={pendingValue ?? savedValue}
      onChange={saveValue}
    />
  );
};

export default ToggleRow;

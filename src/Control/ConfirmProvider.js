import { useCallback, useMemo, useRef, useState } from 'react';
import { ConfirmContext } from '../Context/ConfirmContext';
import ConfirmHost from './ConfirmHost';

/** Holds the question asked through useConfirm. One asked while another is open resolves to false. */
const ConfirmProvider = ({ children }) => {
  const [request, setRequest] = useState(null);
  const [hostIds, setHostIds] = useState([]);
  const hasRequestRef = useRef(false);

  const confirm = useCallback(async options => {
    if (hasRequestRef.current) {
      return false;
    }
    hasRequestRef.current = true;
    return new Promise(resolve => setRequest({ options, resolve }));
  }, []);

  const clearRequest = useCallback(() => {
    hasRequestRef.current = false;
    setRequest(null);
  }, []);

  const registerHost = useCallback(hostId => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  const contextValue = useMemo(
    () => ({
      confirm,
      request,
      clearRequest,
      registerHost,
      activeHostId: hostIds.at(-1),
    }),
    [confirm, request, clearRequest, registerHost, hostIds],
  );

  return (
    <ConfirmContext value={contextValue}>
      {children}
      <ConfirmHost />
    </ConfirmContext>
  );
};

export default ConfirmProvider;

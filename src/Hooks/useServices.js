import { useContext } from 'react';
import { ServicesContext } from '../Context/ServicesContext';

export const useServices = () => useContext(ServicesContext);

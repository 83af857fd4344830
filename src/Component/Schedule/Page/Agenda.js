import { useSelector } from 'react-redux';
import DataList from '../../../Control/DataList';
import SectionTitle from '../../../Control/SectionTitle';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatDay } from '../../../Utils/formatDate';
import AppointmentRow from '../Items/AppointmentRow';

function listDayRows({ date, appointments }, hasHeading) {
  const rows = appointments.map(appointment => ({
    id: `${date}/${appointment.id}`,
    type: 'appointment',
    date,
    appointment,
  }));
  return hasHeading && rows.length > 0
    ? [{ id: date, type: 'heading', date }, ...rows]
    : rows;
}

/** The visits of `days`, under headings if there are several days. Other props go to DataList. */
const Agenda = ({ days, ...listProps }) => {
  const timeZone = useSelector(selectTimeZone);

  const renderRow = ({ item }) =>
    item.type === 'heading' ? (
      <SectionTitle>{formatDay(item.date, timeZone)}</SectionTitle>
    ) : (
      <AppointmentRow appointment={item.appointment} date={item.date} />
    );

  return (
    <DataList
      data={days.flatMap(day => listDayRows(day, days.length > 1))}
      getItemType={row => row.type}
      renderItem={renderRow}
      {...listProps}
    />
  );
};

export default Agenda;

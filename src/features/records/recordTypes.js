import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

/** How each collection is named and drawn, and the route and parameter that open one record. */
export const RECORD_TYPES = {
  surgeons: {
    label: 'Surgeon',
    noun: 'surgeon',
    icon: Stethoscope,
    routeName: 'SurgeonDetail',
    idParam: 'surgeonId',
  },
  procedures: {
    label: 'Procedure',
    noun: 'card',
    icon: ClipboardList,
    routeName: 'ProcedureCard',
    idParam: 'procedureId',
  },
  appointments: {
    label: 'Appointment',
    noun: 'appointment',
    icon: CalendarDays,
    routeName: 'AppointmentDetail',
    idParam: 'appointmentId',
  },
  journalNotes: {
    label: 'Note',
    noun: 'note',
    icon: NotebookPen,
    routeName: 'NoteEditor',
    idParam: 'noteId',
  },
  photos: {
    label: 'Photo',
    noun: 'photo',
    icon: Camera,
    routeName: 'PhotoViewer',
    idParam: 'photoId',
  },
};

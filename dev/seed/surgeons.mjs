// Every person and hospital here is fictional.
const SURGEON_TABLE = `
adeyemi   | Tunde    | Adeyemi    | General        | Mercy General | 8                 | Stands on the patient’s left. Step stool for the assistant.;Music: Afrobeats, low.
alvarez   | Sofía    | Álvarez    | Gynecology     | Lakeside ASC  | 6                 | Positions the legs herself.;Music: anything acoustic.
bergstrom | Noah     | Bergström  | Neurosurgery   | Mercy General | 7.5               | Calls the Kerrison a “punch”.;Loupes and headlight are in his locker.;No music.
bhatt     | Priya    | Bhatt      | Urology        | St. Anne’s    | 6.5               | Warm irrigation only. Sits for every scope.
chen      | Wei      | Chen       | Vascular       | St. Anne’s    | 7                 | Wet his hands before tying Prolene.;Quiet room while clamped.
costa     | Mara     | Costa      | Plastics       | Lakeside ASC  | 6.5               | Two marking pens, one fine.;Music: bossa nova.
dubois    | Élise    | Dubois     | ENT            | Lakeside ASC  | 6                 | Bed turned 90°. Headlight on before the time-out.
dunn      | Patrick  | Dunn       | Orthopedics    | Lakeside ASC  | 8.5               | XL gown, extra long.;Music: classic rock.
eze       | Chioma   | Eze        | Obstetrics     | Mercy General | 7                 | Clear drape unless the parents decline.
farouk    | Samir    | Farouk     | Cardiothoracic | St. Anne’s    | 7.5               | Room at 65 °F until rewarming.
fischer   | Greta    | Fischer    | Ophthalmology  | Lakeside ASC  | 6.5 powder-free   | Operates in socks. Microscope pedal on the left.
garcia    | Mateo    | García     | Colorectal     | Mercy General | 7.5               | Separate closing tray. Everyone changes gloves.
haddad    | Leila    | Haddad     | Breast         | St. Anne’s    | 6                 | Inks her own specimens.
ito       | Kenji    | Ito        | Hand           | Lakeside ASC  | 7                 | Sits in the axilla. Two stools without wheels.
jensen    | Astrid   | Jensen     | Pediatric      | Mercy General | 6.5               | Room at 78 °F before the patient arrives.
kaplan    | Ruth     | Kaplan     | Endocrine      | St. Anne’s    | 6.5               | Checks the nerve monitor before the prep.
kim       | Daniel   | Kim        | Bariatric      | Mercy General | 7.5               | Footboard on every case.
larsen    | Erik     | Larsen     | Trauma         | Mercy General | 8 under, 8 over   | Two suctions, always.
mbeki     | Thandi   | Mbeki      | Transplant     | St. Anne’s    | 7                 | Slush ready 30 minutes ahead.
morales   | Iván     | Morales    | Podiatry       | Lakeside ASC  | 8                 | Mini C-arm on the operative side.
nguyen    | Linh     | Nguyen     | Gynecology     | St. Anne’s    | 5.5               | Two step stools. Table all the way down.
novak     | Petra    | Novak      | General        | Lakeside ASC  | 7                 | Veress entry.;Music: whatever the room likes.
obrien    | Sean     | O’Brien    | Spine          | St. Anne’s    | 8                 | Lead apron with the green trim.
ortiz     | Lena     | Ortiz      | Orthopedics    | Mercy General | 7 under, 6.5 over | Latex-free only. Likes the room cold.;Music: Motown, off while cementing.
patel     | Anjali   | Patel      | Thoracic       | Mercy General | 6                 | Bean bag and axillary roll.
quinn     | Morgan   | Quinn      | Oral surgery   | Lakeside ASC  | 7                 | Throat pack goes on the whiteboard.
rossi     | Luca     | Rossi      | Urology        | Mercy General | 7.5               | Left-handed: load needles backward.
sato      | Yumi     | Sato       | Neurosurgery   | St. Anne’s    | 6                 | Balance and drape the microscope before incision.
singh     | Harpreet | Singh      | Vascular       | Mercy General | 8                 | Doppler on the field from the start.
thompson  | Grace    | Thompson   | General        | St. Anne’s    | 6.5               | Counts out loud with you.
volkov    | Dmitri   | Volkov     | Orthopedics    | St. Anne’s    | 8.5               | Hoods for every joint.
walker    | Denise   | Walker     | Plastics       | Mercy General | 7                 | Sits the patient up before closing.
yilmaz    | Emre     | Yılmaz     | ENT            | Mercy General | 7.5               | Registers navigation himself.
zhang     | Mei      | Zhang      | Ophthalmology  | St. Anne’s    | 6                 | Lights off once draped.
`;

function parseRow(row, rowIndex) {
  const [id, firstName, lastName, specialty, hospital, gloveSize, preferences] = row
    .split('|')
    .map((cell) => cell.trim());
  return {
    id,
    firstName,
    lastName,
    specialty,
    hospital,
    gloveSize,
    generalPreferences: preferences.replaceAll(';', '\n'),
    phone: `(555) 010-${4448 + rowIndex}`,
    email: `${id}@example.org`,
  };
}

export const SURGEONS = SURGEON_TABLE.trim().split('\n').map(parseRow);

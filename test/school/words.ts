const list = (text: string) => text.trim().split(/\s*,\s*/);

export const FIRST_NAMES = list(`
  Alessia, Andrè, Anna, Benedikt, Björn, Chiara, Davide, Désirée, Elias, Emma, Federico, Florian, Giosuè,
  Giulia, Günther, Hannah, Ilaria, Jakob, Jörg, Jürgen, Käthe, Lena, Lorenzo, Lukas, Magdalena, Maria Luisa,
  Marilù, Matteo, Niccolò, Noè, Paola, René, Sara, Sören, Theresa, Tommaso, Ulrike, Valentina, Walter, Zoë
`);

export const SURNAMES = list(`
  Amadè, Bianchi, Brügger, Calabrò, Cantù, Colombo, D'Angelo, Dall’Acqua, De Luca, Egger, Esposito, Ferrari,
  Fröhlich, Gamper, Gänsbacher, Greco, Hofer, Höller, Innerhofer, Jäger, Kofler, Kößler, Laganà, Lombardi,
  Mair, Müller, Nicolì, Oberhöller, Öttl, Pichler, Ricci, Rossi, Schäfer, Straßer, Thöni, Überbacher,
  Unterweger, Viganò, Weiß, Zanè
`);

export const PLAN_TITLES = list(`
  Prima guida, Traffico in città, Guida notturna, Nebbia in autostrada, Distrazioni, Avarie, Ripasso d'esame,
  Erste Fahrt, Stadtverkehr, Nachtfahrt, Schnee am Paß, Ablenkungen, Pannenübung, Prüfungsvorbereitung
`);

export const NOTES = [
  'Frena tardi agli incroci. Ripetere con più traffico.',
  'Buon uso degli specchietti; la velocità in curva è ancora alta.',
  'Si distrae quando squilla il telefono.',
  'Pronto per la notturna.\nEsame previsto lunedì.',
  'Übersieht die Warnleuchten, sonst sehr sicher.',
  'Hält bei Nebel zu wenig Abstand. Nächstes Mal üben.',
  'Großer Fortschritt beim Anfahren am Berg.',
  'Sagt selbst: "Bälle sehe ich zu spät."',
];

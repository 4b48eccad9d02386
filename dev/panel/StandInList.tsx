const STAND_INS = {
  'Speech model': 'A script of the sample lecture. Other audio gets placeholder text.',
  'Speech detection': 'An energy threshold.',
  'Language model':
    'Quotes passages, picks highlights by rule and translates from a phrase table. Reads no image.',
  'Embedding model': 'Hashed n-grams.',
  'Model server': 'Small generated files.',
  'App store': 'A fake. Nothing is charged.',
  Storage: 'SQLite as WebAssembly, the browser’s private file system, and fflate for zip files.',
  Media: 'The browser’s microphone, decoder, player, voices and canvas, and pdf.js.',
  'Pickers and sharing': 'A file dialog and downloads.',
  'Phone services': 'Fakes for network, battery, unlock, clipboard, links, haptics and keep-awake.',
};

export function StandInList() {
  return (
    <section>
      <h2>Stand-ins</h2>
      <dl>
        {Object.entries(STAND_INS).map(([name, description]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{description}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

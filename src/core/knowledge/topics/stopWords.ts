// Words under four letters are never topics, so only longer ones are listed. In a language without a list,
// the preference for long words and for the title's words keeps most function words out.
const STOP_WORDS_BY_LANGUAGE = {
  en: `about above across actually after again against almost along already also although always among another
    anyone anything around away back because become becomes been before began being below best better between
    both called came cannot come comes could does doing done down during each early either else enough even ever
    every everyone everything example first following found four five from further gets getting give given gives
    goes going gonna good great half have having here high however include included includes including instead
    into itself just keep kind know known large last late later least less like likely little long look looks
    made make makes making many maybe mean means might more most much must near need needed needs never next
    none nothing often okay once only onto other others over page part people perhaps please quite rather really
    right said same says second seem seems seen several shall should show showed shown shows since small some
    someone something sometimes still such sure take taken takes tell than thank thanks that their them
    themselves then there therefore these they thing things think third this those though three through thus
    time times today together took toward under until upon used uses using usually very want wants week well
    went were what when where whether which while whole whom whose will with within without work works would
    yeah year years your yourself`,
  de: `aber alle allem allen aller alles also andere anderen auch beide beim beispiel beispielsweise bereits bzw dabei dadurch dafür daher
    damit dann darauf dass dazu denen denn deren dessen diese diesem diesen dieser dieses doch dort drei durch
    eine einem einen einer eines einige erste ersten etwa etwas falls ganz gegen geht genau gibt gilt habe haben
    hatte hatten heißt heute hier ihre ihrem ihren ihrer immer innen jahr jahre jahren jede jeden jeder jedes jedoch
    jetzt kann kein keine können konnte machen mehr mein meine mich muss müssen nach neue neuen nicht noch oder
    ohne sagte schon sehr seien sein seine seinem seinen seiner seit selbst sich sind soll sollte sondern sowie über
    unser unsere unter viel viele während waren weil weitere welche wenn werden wieder wird wurde wurden würde
    zwei zwischen`,
  es: `además ahora algo algunas algunos antes años aquí aunque bien cada como cómo contra cual cuando debe desde
    después donde durante ella ellas ellos entonces entre eran esas esos esta está estaba están estar estas este
    esto estos fueron había hace hacer hacia hasta luego mayor menos mientras misma mismo mucho muchos nada
    nosotros nuestra nuestro otra otras otro otros para parte pero poco porque primer primera puede pueden según
    será sido siempre sino sobre solo también tanto tener tiene tienen toda todas todo todos tras tres unas unos
    vamos`,
  fr: `ainsi alors après aussi autre autres avaient avait avant avec avoir beaucoup bien ceci cela celle celui
    cependant certains cette ceux chaque chez comme comment contre dans depuis deux doit donc dont elle elles
    encore entre étaient était être faire fait faut leur leurs lors lorsque mais même moins notre nous parce
    pendant peut peuvent plus plusieurs pour pourquoi premier première puis quand quel quelle quelques sans
    selon sera soit sont sous tous tout toute toutes très trois vers votre vous`,
  it: `alla alle allo anche ancora come dalla degli della delle dello dopo dove essere fare hanno loro molto negli
    nella nelle ogni perché però prima quale quando quella quello questa queste questi questo senza sono stata
    stato sulla tutti tutto`,
  nl: `alle andere daar deze dezelfde door geen hebben heeft hier kunnen maar meer moet naar niet omdat onder
    tussen veel voor waren werd werden worden wordt zijn zoals zich`,
  pt: `ainda assim até depois então essa esse estão foram isso mais mesmo muito não nossa onde outras outros pela
    pelas pelo pelos pode podem quando seus suas também uma você`,
  ru: `более будет была были было быть всего всех года году даже если есть здесь когда которая которые который
    которых между может можно однако очень после потому поэтому себя также того тоже только через чтобы этих
    этого этой этом этот является`,
  ja: `場合 今日 今回 自分 必要 可能 以上 以下 使用 一部 多く 本当 最初`,
  ko: `그리고 그러나 하지만 그래서 또한 대한 대해 위해 위한 통해 가장 다른 모든 같은 이러한 경우 때문 우리 오늘 있는 없는 하는 되는`,
  zh: `一个 一些 一种 我们 你们 他们 它们 这个 这些 这种 那个 那些 因为 所以 但是 如果 可以 可能 没有 什么 以及
    或者 已经 通过 进行 其中 其他 由于 对于 为了 之后 之前 今天 非常 需要 使用 包括 成为 认为 许多 关于 表示`,
};

export const STOP_WORDS = new Set(Object.values(STOP_WORDS_BY_LANGUAGE).flatMap((list) => list.split(/\s+/)));

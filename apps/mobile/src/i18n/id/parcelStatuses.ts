const WAIT_FOR_CHECKS = "Belum ada yang perlu dilakukan. Sistem memeriksa datanya lebih dulu.";
const WAIT_FOR_DECISION =
  "Belum ada yang perlu dilakukan. Selanjutnya Bea Cukai menetapkan bea masuk dan pajak.";
const RATES_MAY_CHANGE =
  "Penelitian berlanjut dan jumlah tagihan bisa berubah. Hubungi {{carrier}} jika ini keliru.";
const WAIT_FOR_ENFORCEMENT =
  "Prosesnya lebih lama dari biasa. Siapkan invoice jika diminta {{carrier}}.";
const ASK_HOW_TO_PAY = "Tanyakan cara bayar ke {{carrier}}. Jangan transfer ke rekening pribadi.";
const GET_PERMIT =
  "Tanyakan izin yang diperlukan dan batas waktunya ke {{carrier}}, atau minta paket dikirim balik.";
const ASK_CORRECTION =
  "Bisa ada kurang atau lebih bayar. Minta surat koreksinya (SPTNP) ke {{carrier}}.";
const ASK_DELIVERY = "Tanyakan jadwal pengantaran ke {{carrier}}.";
const WAIT_FOR_SCAN =
  "Baru final setelah {{carrier}} menyiapkan paket untuk dipindai dan melengkapi manifes.";
const FILE_NEW_FORM =
  "Prosedur kiriman biasa tidak berlaku. Minta {{carrier}} mengajukan dokumennya untuk Anda.";
const ASK_WHAT_FOLLOWS = "Tanyakan alasan dan kelanjutan paketnya ke {{carrier}}.";

export const parcelStatuses = {
  "100": { title: "Dokumen diterima", nextStep: WAIT_FOR_CHECKS },
  "102": { title: "Selesai dipindai", nextStep: WAIT_FOR_DECISION },
  "201": { title: "Data wajib selesai dicek", nextStep: WAIT_FOR_CHECKS },
  "202": { title: "Sedang divalidasi sistem", nextStep: WAIT_FOR_CHECKS },
  "203": { title: "Validasi sistem selesai", nextStep: WAIT_FOR_DECISION },
  "205": { title: "Diteliti petugas", nextStep: WAIT_FOR_DECISION },
  "206": { title: "Hasil pemeriksaan dicatat", nextStep: WAIT_FOR_DECISION },
  "207": { title: "Dialihkan ke petugas lain", nextStep: WAIT_FOR_DECISION },
  "211": { title: "Dokumen Anda sudah diterima", nextStep: WAIT_FOR_DECISION },
  "212": { title: "Izin lartas terpenuhi", nextStep: WAIT_FOR_DECISION },
  "213": {
    title: "Data berbeda dari invoice",
    nextStep: "Paket kini diproses sebagai kiriman biasa. Siapkan invoice Anda.",
  },
  "214": {
    title: "Sebagian barang diajukan terpisah",
    nextStep: "Tanyakan nomor pengajuan barunya ke {{carrier}}.",
  },
  "215": { title: "Kategori kiriman diubah", nextStep: RATES_MAY_CHANGE },
  "216": { title: "Jenis kiriman diubah: pekerja migran", nextStep: RATES_MAY_CHANGE },
  "217": { title: "Jenis kiriman diubah: jemaah haji", nextStep: RATES_MAY_CHANGE },
  "218": { title: "Jenis kiriman diubah: hadiah lomba", nextStep: RATES_MAY_CHANGE },
  "219": { title: "Status badan usaha penerima diubah", nextStep: RATES_MAY_CHANGE },
  "220": { title: "Jenis kiriman diubah: reguler", nextStep: RATES_MAY_CHANGE },
  "221": { title: "Status badan usaha pengirim diubah", nextStep: RATES_MAY_CHANGE },
  "301": {
    title: "Data manifes belum lengkap",
    nextStep: "Bea Cukai menunggu {{carrier}} melengkapinya.",
  },
  "302": {
    title: "Pengecekan aturan lartas",
    nextStep:
      "Belum ada yang perlu dilakukan. Bea Cukai mengecek perlunya izin atau status badan usaha.",
  },
  "303": { title: "Kode billing terbit", nextStep: ASK_HOW_TO_PAY },
  "304": { title: "Barang kena larangan atau pembatasan", nextStep: GET_PERMIT },
  "305": {
    title: "Petugas meminta dokumen",
    nextStep: "Kirim invoice dan bukti bayar ke {{carrier}}.",
  },
  "306": { title: "Barang kena larangan atau pembatasan", nextStep: GET_PERMIT },
  "307": {
    title: "Menunggu pemeriksaan fisik",
    nextStep: "Bea Cukai menunggu {{carrier}} menyiapkan paketnya.",
  },
  "308": { title: "Isi paket berbeda dari dokumen", nextStep: WAIT_FOR_ENFORCEMENT },
  "309": { title: "Dalam pengawasan lebih lanjut", nextStep: WAIT_FOR_ENFORCEMENT },
  "310": { title: "Tagihan koreksi terbit", nextStep: ASK_HOW_TO_PAY },
  "401": { title: "Bea masuk dan pajak ditetapkan", nextStep: ASK_HOW_TO_PAY },
  "402": { title: "Penetapan dikoreksi", nextStep: ASK_CORRECTION },
  "403": { title: "Disetujui keluar, bebas bea dan pajak", nextStep: ASK_DELIVERY },
  "404": { title: "Disetujui keluar", nextStep: ASK_DELIVERY },
  "405": {
    title: "Tagihan lunas",
    nextStep: "Tanyakan pengantaran ke {{carrier}}, dan apakah tagihannya ditalangi dulu.",
  },
  "406": { title: "Tagihan lewat jatuh tempo", nextStep: ASK_HOW_TO_PAY },
  "407": { title: "Dikembalikan ke Bea Cukai, tagihan batal", nextStep: ASK_WHAT_FOLLOWS },
  "408": {
    title: "Sudah keluar dari gudang",
    nextStep: "Pantau pengantarannya lewat {{carrier}}.",
  },
  "409": { title: "Tunggakan sudah lunas", nextStep: ASK_DELIVERY },
  "413": { title: "Disetujui keluar, bebas bea dan pajak", nextStep: ASK_DELIVERY },
  "414": { title: "Disetujui keluar", nextStep: ASK_DELIVERY },
  "501": { title: "Penetapan menunggu pemindaian", nextStep: WAIT_FOR_SCAN },
  "502": { title: "Koreksi menunggu pemindaian", nextStep: WAIT_FOR_SCAN },
  "503": { title: "Keputusan menunggu pemindaian", nextStep: WAIT_FOR_SCAN },
  "504": { title: "Izin keluar menunggu pemindaian", nextStep: WAIT_FOR_SCAN },
  "900": {
    title: "Dokumen ditolak",
    nextStep: "Minta {{carrier}} memperbaiki dan mengajukannya lagi.",
  },
  "914": { title: "Wajib mengajukan PIB", nextStep: FILE_NEW_FORM },
  "915": { title: "Wajib mengajukan PIBK", nextStep: FILE_NEW_FORM },
  "917": {
    title: "Ditolak karena tagihan tidak dibayar",
    nextStep: "Segera tanyakan ke {{carrier}} apakah bisa diajukan ulang.",
  },
  "918": { title: "Dokumen dibatalkan", nextStep: ASK_WHAT_FOLLOWS },
  "919": {
    title: "Dikirim balik ke luar negeri",
    nextStep: "Tanyakan alasannya ke {{carrier}}, lalu minta pengembalian dana ke penjual.",
  },
  "921": { title: "Wajib mengajukan PPFTZ", nextStep: FILE_NEW_FORM },
};

export const common = {
  tabs: { Home: "Beranda", Track: "Lacak", Calculator: "Kalkulator", More: "Lainnya" },
  back: "Kembali",
  goBack: "Halaman sebelumnya",
  cancel: "Batal",
  choose: "Pilih",
  clear: "Kosongkan",
  close: "Tutup",
  continue: "Lanjut",
  copyNumber: "Salin nomor",
  copied: "Tersalin",
  copiedInstead: "Tidak ada aplikasi untuk membukanya, jadi {{value}} sudah disalin.",
  delete: "Hapus",
  deleteNamed: "Hapus {{name}}",
  deletedNamed: "{{name}} dihapus",
  done: "Selesai",
  edit: "Ubah",
  editNamed: "Ubah {{name}}",
  loading: "Memuat",
  name: "Nama",
  nameTooLong: "Maksimal {{maxLength}} karakter",
  addName: "Beri nama",
  rename: "Ganti nama",
  no: "Tidak",
  yes: "Ya",
  offlineBanner: "Paket dan deklarasi yang tersimpan tetap bisa dibuka.",
  openOfficialPage: "Buka situs resmi",
  optional: "Opsional",
  refresh: "Perbarui",
  remove: "Hapus",
  retry: "Coba lagi",
  save: "Simpan",
  undo: "Urungkan",
  ambiguousAmount:
    "Maksud Anda {{groupedReading}} atau {{decimalReading}}? Ketik tanpa pemisah ribuan, maksimal 2 desimal.",
  lastChecked: "Terakhir dicek {{time}}.",
};

export const errors = {
  offline: { title: "Anda sedang offline", message: "Sambungkan ke internet, lalu coba lagi." },
  timeout: { title: "Waktu tunggu habis", message: "Layanan sedang lambat. Silakan coba lagi." },
  unreachable: {
    title: "Tidak bisa terhubung ke Tiba",
    message: "Periksa koneksi Anda. Di Wi-Fi umum, Anda mungkin perlu login ke jaringannya dulu.",
  },
  refused: { title: "Permintaan ditolak", message: "Layanan tidak menyebutkan alasannya." },
  rateLimited: {
    title: "Terlalu banyak permintaan",
    message: "Tunggu satu menit, lalu coba lagi.",
  },
  notConfigured: {
    title: "Layanan ini belum terhubung",
    message: "Untuk sementara, gunakan situs resminya.",
  },
  invalid: {
    title: "Ada data yang tidak diterima",
    message: "Periksa isian Anda. Jika terulang, perbarui aplikasi Tiba.",
  },
  unavailable: {
    title: "Layanan sedang bermasalah",
    message: "Tunggu beberapa menit, lalu coba lagi.",
  },
  crash: {
    title: "Terjadi kesalahan",
    message: "Data yang Anda simpan tetap ada di ponsel ini.",
    restart: "Mulai ulang Tiba",
  },
};

export const storage = {
  writeFailed: "Gagal menyimpan di ponsel ini. Kosongkan sebagian penyimpanan, lalu coba lagi.",
  writeBlocked:
    "Tidak disimpan agar tidak menimpa data yang tidak bisa dibuka. Lihat pemberitahuan di Beranda.",
  unreadable_one: "{{count}} data tersimpan tidak bisa dibuka",
  unreadable_other: "{{count}} data tersimpan tidak bisa dibuka",
  damaged: "Datanya rusak dan dibiarkan apa adanya. Data lain tetap bisa dipakai.",
  newerFormat: "Data ini dibuat oleh Tiba versi lebih baru. Perbarui aplikasi untuk membukanya.",
  keyLost:
    "Kunci pelindung deklarasi dan pendaftaran IMEI lama Anda sudah tidak ada di ponsel ini. Yang sudah dikirim tetap berlaku di Bea Cukai.",
  keyUnavailable:
    "Penyimpanan aman ponsel tidak merespons. Data tidak hilang: tutup Tiba, lalu buka lagi.",
  deleteWarning:
    "Hapus data yang tidak bisa dibuka? Data lain tetap ada. Tindakan ini tidak bisa dibatalkan.",
};

export const scanner = {
  undetermined: {
    title: "Pindai dengan kamera",
    message:
      "Tiba memakai kamera hanya untuk membaca barcode. Tidak ada foto yang disimpan atau dikirim.",
  },
  denied: {
    title: "Kamera belum diizinkan",
    message: "Ketuk Lanjut untuk memberi izin, atau ketik nomornya.",
  },
  blocked: {
    title: "Izin kamera untuk Tiba nonaktif",
    message: "Aktifkan di pengaturan ponsel, atau ketik nomornya.",
  },
  openSettings: "Buka pengaturan",
  torch: "Senter",
  torchOff: "Matikan senter",
  manualEntry: "Ketik nomor",
};

export const validation = {
  invalid: "Periksa isian ini",
  required: "Wajib diisi",
  choiceRequired: "Pilih salah satu",
  tooLong: "Maksimal 100 karakter",
  empty: "Isi nominalnya",
  zero: "Nominal harus lebih dari 0",
  negative: "Nominal tidak boleh negatif",
  notANumber: "Gunakan angka saja, misalnya 1250,50",
  misplacedSeparator: "Letak titik, koma, atau spasi tidak tepat",
  tooManyDecimals: "Maksimal 2 angka desimal",
  tooLarge: "Maksimal 12 digit sebelum desimal",
  currencyMismatch: "Nominal ini memakai simbol mata uang lain",
  quantityRange: "Isi bilangan bulat dari 1 sampai 9.999",
  waybillFormat: "Gunakan 6 sampai 30 huruf, angka, dan tanda hubung",
  nameFormat: "Gunakan huruf sesuai nama di paspor",
  passportFormat: "Gunakan 5 sampai 15 huruf dan angka",
  flightFormat: "Isi kode maskapai dan nomornya, misalnya GA 875",
  dateFormat: "Isi tanggal, bulan, dan tahun, misalnya 17/08/1990",
  dateNonexistent: "Tanggal ini tidak ada. Urutannya tanggal, bulan, tahun.",
  birthDateRange: "Gunakan tanggal dari tahun 1900 sampai hari ini",
  arrivalPast: "Tanggal ini sudah lewat di Indonesia. Pilih hari ini atau sesudahnya.",
  arrivalTooFar: "Baru bisa dikirim mulai 3 hari sebelum tiba",
  arrivalTooOld: "Pendaftaran paling lambat 60 hari setelah tiba",
  answerRequired: "Jawab Ya atau Tidak",
  confirmationRequired: "Centang pernyataan ini untuk mengirim",
  imeiInvalid: "IMEI tidak valid",
  imeiSame: "IMEI 2 harus berbeda dari IMEI 1",
  imeiDuplicate: "IMEI ini sudah dipakai perangkat lain",
};

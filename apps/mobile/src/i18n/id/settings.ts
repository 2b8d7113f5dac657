export const contact = {
  title: "Kontak",
  description: "Pusat kontak kepabeanan dan cukai",
  call: "Telepon",
  otherChannels: "Saluran lain",
  fraud: {
    title: "Waspada penipuan",
    message: "Bea Cukai tidak pernah meminta transfer ke rekening pribadi.",
  },
};

export const settings = {
  title: "Pengaturan",
  subtitle: "Layanan, pengaturan, dan bantuan",
  services: "Layanan",
  information: "Informasi",
  language: "Bahasa",
  languages: { device: "Ikuti perangkat", id: "Bahasa Indonesia", en: "English" },
  theme: "Tema",
  themes: { system: "Ikuti sistem", light: "Terang", dark: "Gelap" },
  erase: {
    title: "Hapus semua data di perangkat ini",
    question: "Hapus semua data?",
    message:
      "Resi tersimpan, perkiraan, deklarasi, pendaftaran IMEI, kode QR, dan pengaturan akan dihapus, dan Anda keluar dari portal. Tindakan ini tidak bisa dibatalkan. Data yang sudah dikirim tetap ada di Bea Cukai.",
    confirm: "Hapus semua",
    done: "Semua data dihapus",
  },
};

export const glossary = {
  title: "Daftar istilah",
  awb: {
    term: "AWB",
    meaning: "Air waybill atau resi: nomor yang diberikan jasa kiriman untuk paket Anda.",
  },
  cif: {
    term: "CIF",
    meaning:
      "Harga barang, asuransi, dan ongkos kirim. Jumlahnya dalam rupiah disebut nilai pabean, dasar perhitungan bea masuk.",
  },
  ppn: {
    term: "PPN",
    meaning: "Pajak pertambahan nilai, dihitung dari nilai pabean ditambah bea masuk.",
  },
  pph: {
    term: "PPh",
    meaning:
      "Pajak penghasilan yang dipungut saat impor. Untuk barang kiriman, hanya berlaku pada kategori tertentu.",
  },
  sppbmcp: {
    term: "SPPBMCP",
    meaning:
      "Surat penetapan resmi bea masuk dan pajak atas kiriman, sekaligus persetujuan keluar barang.",
  },
  billingCode: {
    term: "Kode billing",
    meaning:
      "Kode 15 digit untuk membayar ke kas negara lewat bank atau aplikasi bank. Bea Cukai hanya menagih dengan cara ini.",
  },
  lartas: {
    term: "Lartas",
    meaning:
      "Larangan dan pembatasan. Barang larangan tidak boleh diimpor; barang yang dibatasi perlu izin instansi terkait.",
  },
};

export const privacy = {
  title: "Privasi",
  headline: "Tiba tidak mengumpulkan data pengguna",
  summary: "Tanpa akun Tiba, tanpa analitik, tanpa iklan.",
  device: {
    title: "Tetap di ponsel ini",
    text: "Resi tersimpan, perkiraan, pengaturan, serta salinan deklarasi dan pendaftaran IMEI Anda. Salinan itu dienkripsi. Token portal disimpan di penyimpanan aman ponsel, dan kata sandi tidak pernah disimpan. Semuanya bisa dihapus lewat menu Lainnya.",
  },
  server: {
    title: "Diteruskan ke Bea Cukai",
    text: "Resi yang Anda lacak atau simpan, deklarasi atau pendaftaran yang Anda kirim, serta data login dan dokumen portal melewati server Tiba. Server tidak menyimpannya dan tidak mencatatnya di log.",
  },
  camera: {
    title: "Kamera",
    text: "Barcode dibaca di ponsel, dan tidak ada foto yang disimpan atau dikirim. Di Android, pemindai memakai ML Kit dari Google. Tiba membuang komponen pengirim statistik pemakaiannya, tetapi hal ini belum diuji di perangkat.",
  },
};

export const about = {
  title: "Tentang Tiba",
  tagline: "Teman Anda mengurus kiriman dan kedatangan",
  version: "Versi {{version}}",
  independence: {
    title: "Bukan aplikasi pemerintah",
    text: "Tiba adalah aplikasi independen, tidak dibuat atau didukung oleh Direktorat Jenderal Bea dan Cukai. Perkiraan dan penjelasannya tidak berkekuatan hukum.",
  },
  sources: {
    title: "Sumber data",
    text: "Status berasal dari Bea Cukai, dan kurs dari Kementerian Keuangan. Setiap perkiraan menyebutkan peraturan yang dipakai. Gambar bendera dari flag-icons (lisensi MIT).",
  },
};
